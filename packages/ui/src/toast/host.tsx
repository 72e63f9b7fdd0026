export { addToast as showToast, ToastStack as ToastHost } from "./stack";
