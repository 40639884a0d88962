// React Native's FormData streams a file from its address. The API ignores the name and the type.
export const formFile = ({ uri }) => ({ uri, name: "photo.jpg", type: "image/jpeg" });
