export const importCatalog = {
  errors: {},
};
