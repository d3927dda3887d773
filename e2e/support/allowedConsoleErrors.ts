/** The exact text of errors that a library logs only under react-native-web. */
export const ALLOWED_CONSOLE_ERRORS = [
  // react-native-svg, for the rotated ring of react-native-circular-progress
  "Invalid DOM property `%s`. Did you mean `%s`? transform-origin transformOrigin",
];
