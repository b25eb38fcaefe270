import { PbfWriter } from 'pbf';

/** The numbers here are those of the Mapbox Vector Tile format, version 2. */
export const EXTENT = 4096;
const MOVE_TO = 1;
const LINE_TO = 2;
const CLOSE_PATH = 7;
const GEOMETRY_TYPES = { line: 2, polygon: 3 };

/** x and y by turns, in whole tile units. A polygon's ring runs clockwise and does not repeat its first point. */
export type TileLine = number[];

export interface Feature {
  properties: Record<string, string | undefined>;
  lines: TileLine[];
}

export interface Layer {
  name: string;
  geometry: keyof typeof GEOMETRY_TYPES;
  features: Feature[];
}

const command = (id: number, count: number) => (count << 3) | id;
const zigzag = (value: number) => (value << 1) ^ (value >> 31);

function commandsOf(lines: TileLine[], closed: boolean): number[] {
  const commands = [];
  let x = 0;
  let y = 0;
  for (const line of lines) {
    for (let i = 0; i < line.length; i += 2) {
      if (i === 0) commands.push(command(MOVE_TO, 1));
      if (i === 2) commands.push(command(LINE_TO, line.length / 2 - 1));
      commands.push(zigzag(line[i]! - x), zigzag(line[i + 1]! - y));
      x = line[i]!;
      y = line[i + 1]!;
    }
    if (closed) commands.push(command(CLOSE_PATH, 1));
  }
  return commands;
}

function indexIn(table: Map<string, number>, text: string): number {
  if (!table.has(text)) table.set(text, table.size);
  return table.get(text)!;
}

function writeLayer({ name, geometry, features }: Layer, pbf: PbfWriter): void {
  const keys = new Map<string, number>();
  const values = new Map<string, number>();
  const writeFeature = ({ properties, lines }: Feature) => {
    const tags = Object.entries(properties).flatMap(([key, value]) =>
      value === undefined ? [] : [indexIn(keys, key), indexIn(values, value)],
    );
    pbf.writePackedVarint(2, tags);
    pbf.writeVarintField(3, GEOMETRY_TYPES[geometry]);
    pbf.writePackedVarint(4, commandsOf(lines, geometry === 'polygon'));
  };
  pbf.writeVarintField(15, 2);
  pbf.writeStringField(1, name);
  pbf.writeVarintField(5, EXTENT);
  for (const feature of features) pbf.writeMessage(2, writeFeature, feature);
  for (const key of keys.keys()) pbf.writeStringField(3, key);
  for (const value of values.keys()) {
    pbf.writeMessage(4, text => pbf.writeStringField(1, text), value);
  }
}

/** Null when every layer is empty. */
export function encodeTile(layers: Layer[]): Uint8Array | null {
  const pbf = new PbfWriter();
  for (const layer of layers) {
    if (layer.features.length > 0) pbf.writeMessage(3, writeLayer, layer);
  }
  return pbf.pos > 0 ? pbf.finish() : null;
}
