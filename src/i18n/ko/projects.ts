export const projects = {
  errors: {},
};
