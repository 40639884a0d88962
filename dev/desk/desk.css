.desk {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #dfe3f0;
    color: #272727;
    font:
        14px/1.5 system-ui,
        sans-serif;
}
.desk iframe {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border: 0;
    border-radius: 24px;
    background: #f5f5f5;
    box-shadow: 0 12px 40px rgb(56 70 132 / 25%);
}
.desk aside {
    width: 430px;
    max-height: 100vh;
    overflow: auto;
}
.desk h1,
.desk h2 {
    margin: 24px 0 8px;
    color: #384684;
}
.desk h2 {
    font-size: 13px;
    text-transform: uppercase;
}
.desk dl {
    margin: 0;
    padding: 6px 14px;
    border-radius: 14px;
    background: #fff;
}
.desk dl div {
    display: flex;
    justify-content: space-between;
    padding: 6px 0;
}
.desk dd {
    margin: 0;
    color: #0b5cdd;
    user-select: all;
}
.desk label {
    display: flex;
    align-items: baseline;
    gap: 6px;
    padding: 4px 0;
}
