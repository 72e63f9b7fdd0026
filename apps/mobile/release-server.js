/** The address in `EXPO_PUBLIC_SERVER_URL`, if it is one that a released app may use. */
exports.releaseServer = function releaseServer() {
  const address = process.env.EXPO_PUBLIC_SERVER_URL ?? "";
  const url = URL.canParse(address) ? new URL(address) : undefined;
  return url?.protocol === "https:" ? url : undefined;
};
