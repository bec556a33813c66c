import L from 'leaflet';

import { paintFarmland } from './paintFarmland';

/** Stands in for the satellite layer. Offline it shows only the tiles that it has shown before. */
export class FarmlandLayer extends L.GridLayer {
  private readonly viewedTiles = new Set<string>();

  protected createTile(tile: L.Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const key = `${tile.z}/${tile.x}/${tile.y}`;
    if (!navigator.onLine && !this.viewedTiles.has(key)) return canvas;
    this.viewedTiles.add(key);

    const tileSize = this.getTileSize();
    canvas.width = canvas.height = tileSize.x * devicePixelRatio;
    const northWest = L.CRS.EPSG3857.pointToLatLng(tile.scaleBy(tileSize), tile.z);
    const southEast = L.CRS.EPSG3857.pointToLatLng(tile.add([1, 1]).scaleBy(tileSize), tile.z);
    paintFarmland(canvas, {
      west: northWest.lng,
      south: southEast.lat,
      east: southEast.lng,
      north: northWest.lat,
    });
    return canvas;
  }
}
