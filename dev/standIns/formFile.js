export const formFile = ({ file }) => file;
