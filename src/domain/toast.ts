export interface ToastMessage {
  text: string;
  isError: boolean;
}
