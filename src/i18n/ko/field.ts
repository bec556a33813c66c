export const field = {
  errors: {},
};
