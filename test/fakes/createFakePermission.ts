/** Tests set `permission.state`, and `permission.answer` for the user's reply to the prompt. */
export function createFakePermission() {
  const permission = { state: "undetermined", answer: "granted" };
  return {
    permission,
    getPermission: async () => permission.state,
    async requestPermission() {
      if (permission.state === "undetermined" || permission.state === "denied") {
        permission.state = permission.answer;
      }
      return permission.state;
    },
  };
}
