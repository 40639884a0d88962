export const en = {
    save: "Save {{name}}",
    unsave: "Remove {{name}} from Saved",
    couldNotSave: "Not saved. {{reason}}",
    couldNotUnsave: "Not removed. {{reason}}",
};

export const ja = {
    save: "{{name}}を保存",
    unsave: "{{name}}の保存を解除",
    couldNotSave: "保存できませんでした。{{reason}}",
    couldNotUnsave: "保存を解除できませんでした。{{reason}}",
};
