export const SHARING_UNAVAILABLE_MESSAGE =
  "Sharing isn’t available on this phone. The file was kept, so you can try again later.";
