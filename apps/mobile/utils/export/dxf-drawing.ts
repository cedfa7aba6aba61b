import {
  Colors,
  DxfDocument,
  LWPolylineFlags,
  point2d,
  point3d,
  TextHorizontalAlignment,
  Units,
  type Dxfier,
} from '@tarikjabiri/dxf';

import type { Position, UtmBounds } from '@/types/api';
import { getBoundsCenter, getBoundsSize, type Point } from '@/utils/diagram';

import { toSingleLine } from './text';

const VIEW_SCALE = 1.5;

/** Layer names, with their AutoCAD Color Index. */
const DXF_LAYER_COLORS = {
  PARCEL: Colors.Green,
  TEXT: Colors.White,
  SIDES: Colors.White,
  NEIGHBORS: 8,
  ZONE_PROTECTED: 30,
  ZONE_BUFFER: 190,
  ZONE_FLOOD: 150,
  NOTES: Colors.White,
} as const;

export type DxfLayerName = keyof typeof DXF_LAYER_COLORS;

interface EntityStyle {
  layerName: DxfLayerName;
  /** Draws in red instead of the layer's color. */
  isAlert?: boolean;
}

interface TextStyle extends EntityStyle {
  height: number;
  rotationDeg?: number;
  isLeftAligned?: boolean;
}

/** Escapes the codes that CAD interprets in a TEXT entity: `^J`, `%%u`, `\U+0041` and `\M+`. */
export function escapeDxfText(text: string): string {
  return toSingleLine(text)
    .replace(/\^/g, '^ ')
    .replace(/%{2,}/g, (run) => '%%%'.repeat(run.length))
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C');
}

function roundValue(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

/** A drawing in UTM meters that opens zoomed to `focus`. */
export class DxfDrawing extends DxfDocument {
  private readonly focus: UtmBounds;

  constructor(focus: UtmBounds) {
    super();
    this.focus = focus;
    this.setUnits(Units.Meters);
    // The file is UTF-8, as its version requires, but some readers check that only if a code page is set.
    this.header.setVariable('$DWGCODEPAGE', { 3: 'ANSI_1252' });
    this.header.setVariable('$MEASUREMENT', { 70: 1 });
    for (const [name, color] of Object.entries(DXF_LAYER_COLORS)) {
      this.tables.addLayer(name, color, 'Continuous');
    }
  }

  /** `ring` does not repeat its first position. */
  addRing(ring: Position[], { layerName, isAlert }: EntityStyle): void {
    this.modelSpace.addLWPolyline(
      ring.map(([easting, northing]) => ({ point: point2d(easting, northing) })),
      { layerName, flags: LWPolylineFlags.Closed, colorNumber: isAlert ? Colors.Red : undefined },
    );
  }

  addLabel(text: string, { x, y }: Point, style: TextStyle): void {
    const position = point3d(roundValue(x), roundValue(y));
    this.modelSpace.addText(position, roundValue(style.height), escapeDxfText(text), {
      layerName: style.layerName,
      colorNumber: style.isAlert ? Colors.Red : undefined,
      rotation: roundValue(style.rotationDeg ?? 0),
      horizontalAlignment: style.isLeftAligned
        ? TextHorizontalAlignment.Left
        : TextHorizontalAlignment.Middle,
      secondAlignmentPoint: position,
    });
  }

  /** `stringify` zooms to all entities and then calls this method, so the view is set here. */
  override dxfy(dxfier: Dxfier): void {
    const { width, height } = getBoundsSize(this.focus);
    this.setViewCenter(point3d(...getBoundsCenter(this.focus)));
    this.activeVPort.viewHeight = Math.max(width, height) * VIEW_SCALE;
    super.dxfy(dxfier);
  }
}
