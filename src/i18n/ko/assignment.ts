export const assignment = {
  errors: {},
};
