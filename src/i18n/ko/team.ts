export const team = {
  errors: {},
};
