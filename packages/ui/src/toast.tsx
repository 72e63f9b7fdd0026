export { showToast, ToastHost } from "./toast/host";
