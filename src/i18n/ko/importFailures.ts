export const importFailures = {
  invalidArchive: {
    title: '압축 파일을 열 수 없습니다',
    cause: 'zip 파일이 아니거나, 손상되었거나, 암호가 걸려 있습니다.',
    fix: '.shp, .shx, .dbf, .prj 파일을 암호 없는 일반 zip으로 다시 압축해 주세요. alz, egg, 7z 파일은 올릴 수 없습니다.',
  },
  corruptFile: {
    title: '파일이 손상되었습니다',
    cause: '파일이 중간에 잘렸거나 도형과 속성의 개수가 다릅니다.',
    fix: 'QGIS에서 레이어를 열고 ‘내보내기 › 객체를 다른 이름으로 저장’으로 새 Shapefile을 만들어 압축해 주세요.',
  },
  missingFile: {
    title: '필요한 파일이 빠져 있습니다',
    cause: '압축 파일 안에 {{subjects}} 파일이 없습니다.',
    fix: '이름이 같은 .shp, .shx, .dbf, .prj 파일을 한 폴더에 모아 함께 압축해 주세요. zip 안에 든 zip은 먼저 풀어야 합니다.',
  },
  noPolygonLayer: {
    title: '필지 경계가 없는 파일입니다',
    cause: '점이나 선만 들어 있어 면적을 알 수 없습니다.',
    fix: '연속지적도나 팜맵처럼 필지가 면(폴리곤)으로 그려진 파일을 올려 주세요.',
  },
  multipleLayers: {
    title: '필지 파일이 여러 개입니다',
    cause: '{{subjects}} 파일이 함께 들어 있습니다.',
    fix: '하나씩 따로 압축해 차례로 올리거나, QGIS의 ‘벡터 레이어 병합’으로 합친 뒤 올려 주세요.',
  },
  unsupportedCrs: {
    title: '좌표계가 다른 파일입니다',
    cause: '이 파일은 {{subjects}} 좌표계입니다.',
    fix: 'QGIS에서 레이어의 ‘내보내기 › 객체를 다른 이름으로 저장’을 열고, 좌표계를 EPSG:5174로 골라 저장한 뒤 다시 올려 주세요.',
  },
  unknownCrs: {
    title: '좌표계를 알 수 없는 파일입니다',
    cause: '.prj 파일의 내용을 읽을 수 없습니다.',
    fix: 'QGIS에서 레이어에 원래 좌표계를 지정하고, EPSG:5174로 다시 저장해 올려 주세요.',
  },
  coordinatesOutOfBounds: {
    title: '위치가 우리나라를 벗어납니다',
    cause: '좌표 값이 EPSG:5174 좌표계와 맞지 않습니다.',
    fix: 'QGIS에서 레이어에 원래 좌표계(팜맵은 EPSG:5179)를 지정하고, EPSG:5174로 다시 저장해 올려 주세요.',
  },
  strayShape: {
    title: '위치가 잘못된 도형이 있습니다',
    cause: '{{subjects}}행의 도형이 우리나라를 벗어납니다.',
    fix: 'QGIS 속성 테이블에서 그 행을 찾아 도형을 고치거나 지운 뒤 다시 저장해 올려 주세요.',
  },
  noParcels: {
    title: '필지가 하나도 없습니다',
    cause: '파일에 행이 들어 있지 않습니다.',
    fix: '내보낼 때 필터나 ‘선택한 객체만 저장’이 켜져 있지 않았는지 확인하고 다시 저장해 주세요.',
  },
  tooManyParcels: {
    title: '필지가 너무 많습니다',
    cause: '한 번에 20,000필지까지 등록할 수 있습니다.',
    fix: '방제할 필지만 골라 저장하거나, 읍·면별로 사업을 나누어 올려 주세요.',
  },
  archiveTooLarge: {
    title: '내용이 너무 큰 파일입니다',
    cause: '압축을 푼 크기 500MB, 파일 1,000개, 꼭짓점 200만 개까지 읽을 수 있습니다.',
    fix: '필지 파일만 압축하고 쓰지 않는 열은 빼 주세요. 경계가 복잡하면 QGIS의 ‘단순화’로 꼭짓점을 줄일 수 있습니다.',
  },
  unreadableText: {
    title: '글자를 읽을 수 없습니다',
    cause: '글자가 깨져 있거나 UTF-8, CP949가 아닌 인코딩입니다.',
    fix: 'QGIS에서 한글이 제대로 보이는지 확인하고, 인코딩을 UTF-8로 골라 다시 저장해 주세요.',
  },
  fileStoreFull: {
    title: '서버 저장 공간이 부족합니다',
    cause: '파일을 끝까지 처리하지 못했습니다.',
    fix: '서버 운영자에게 알리고, 공간이 확보되면 같은 파일을 다시 올려 주세요.',
  },
  processingFailed: {
    title: '파일을 처리하지 못했습니다',
    cause: '처리 도중 서버에서 작업이 중단되었습니다.',
    fix: '같은 파일을 다시 올려 주세요. 또 실패하면 QGIS의 ‘도형 수정’을 거쳐 새로 저장한 파일을 올려 주세요.',
  },
};
