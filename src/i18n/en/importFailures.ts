import type { Catalog } from '../catalog';
import type { importFailures as source } from '../ko/importFailures';

export const importFailures: Catalog<typeof source> = {
  invalidArchive: {
    title: 'The archive cannot be opened',
    cause: 'It is not a zip, or it is damaged or has a password.',
    fix: 'Compress the .shp, .shx, .dbf and .prj files again as an ordinary zip without a password. alz, egg and 7z files are not accepted.',
  },
  corruptFile: {
    title: 'The file is damaged',
    cause: 'It is cut short, or it has a different number of shapes and rows.',
    fix: 'Open the layer in QGIS, write a new shapefile with Export › Save Features As, and zip that.',
  },
  missingFile: {
    title: 'A required file is missing',
    cause: 'The zip has no {{subjects}} file.',
    fix: 'Put the .shp, .shx, .dbf and .prj files of the same name in one folder and zip them together. Unpack any zip inside the zip first.',
  },
  noPolygonLayer: {
    title: 'The file has no parcel boundaries',
    cause: 'It holds only points or lines, which have no area.',
    fix: 'Upload a layer that draws parcels as polygons, such as the cadastral map or FarmMap.',
  },
  multipleLayers: {
    title: 'The zip has several parcel layers',
    cause: 'It contains {{subjects}}.',
    fix: 'Zip and upload them one at a time, or combine them with Merge Vector Layers in QGIS.',
  },
  unsupportedCrs: {
    title: 'The file uses another coordinate system',
    cause: 'This file is in {{subjects}}.',
    fix: 'In QGIS, open Export › Save Features As on the layer, choose EPSG:5174 as the CRS, save, and upload again.',
  },
  unknownCrs: {
    title: 'The coordinate system is unknown',
    cause: 'The .prj file cannot be read.',
    fix: 'In QGIS, give the layer its true coordinate system, then save it as EPSG:5174 and upload again.',
  },
  coordinatesOutOfBounds: {
    title: 'The parcels lie outside South Korea',
    cause: 'The coordinates do not fit EPSG:5174.',
    fix: 'In QGIS, give the layer its true coordinate system (FarmMap uses EPSG:5179), then save it as EPSG:5174 and upload again.',
  },
  strayShape: {
    title: 'A shape is in the wrong place',
    cause: 'The shape of row {{subjects}} lies outside South Korea.',
    fix: 'Find that row in the QGIS attribute table, correct or delete its shape, save, and upload again.',
  },
  noParcels: {
    title: 'The file has no parcels',
    cause: 'It contains no rows.',
    fix: 'Check that no filter or “Save only selected features” was on during the export, and save it again.',
  },
  tooManyParcels: {
    title: 'The file has too many parcels',
    cause: 'One file can hold up to 20,000.',
    fix: 'Save only the parcels to be sprayed, or use one project for each township.',
  },
  archiveTooLarge: {
    title: 'The content is too large',
    cause: 'The limits are 500 MB unzipped, 1,000 files and 2,000,000 vertices.',
    fix: 'Zip only the parcel layer and drop unused columns. Simplify in QGIS reduces the vertices of complex boundaries.',
  },
  unreadableText: {
    title: 'The text cannot be read',
    cause: 'It is garbled, or in an encoding other than UTF-8 and CP949.',
    fix: 'Check in QGIS that the names display correctly, then save the layer with the UTF-8 encoding.',
  },
  fileStoreFull: {
    title: 'The server is out of space',
    cause: 'It could not finish processing the file.',
    fix: 'Tell whoever runs the server, and upload the same file again once there is space.',
  },
  processingFailed: {
    title: 'The file could not be processed',
    cause: 'The server stopped while working on it.',
    fix: 'Upload the same file again. If it fails again, run Fix Geometries in QGIS and upload the result.',
  },
};
