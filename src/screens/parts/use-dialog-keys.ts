/** On Android, Paper gives a dialog the back button. */
export const useDialogKeys: (onDismiss: () => void) => void = () => undefined;
