export const outline = (pen, [first, ...others]) => {
    pen.moveTo(...first);
    for (const corner of others) pen.lineTo(...corner);
    pen.lineTo(...first);
};

export const stroke = (pen, strokeStyle, lineWidth) =>
    Object.assign(pen, { strokeStyle, lineWidth }).stroke();

export const fill = (pen, fillStyle) => Object.assign(pen, { fillStyle }).fill("evenodd");
