.push-tray {
    position: fixed;
    z-index: 10000;
    inset: 8px 8px auto;
    display: grid;
    gap: 6px;
    max-width: 420px;
    margin: auto;
}
.push-tray button {
    padding: 12px 16px;
    border: 0;
    border-radius: 18px;
    background: #fff;
    box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
    color: #272727;
    font:
        13px/1.4 system-ui,
        sans-serif;
    text-align: left;
    white-space: pre-line;
    cursor: pointer;
}
.push-tray strong {
    display: block;
    font-size: 14px;
}
