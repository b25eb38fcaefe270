import { ALL_ENTITIES, EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';
import type { LatLng } from '../geo/point.ts';
import { decode } from './decode.ts';
import type { Work } from './pacing.ts';
import { GpxRefusal } from './problems.ts';
import { localName, sliceXml, type XmlSlice } from './slice-xml.ts';

/** The text of an element's simple children, by their local names. */
export type Labels = Partial<Record<(typeof LABELS)[number], string>>;

/** A `trkseg` or a `rte`. */
export interface Segment {
  /** Those of its track or route. */
  labels: Labels;
  points: LatLng[];
  /** The XML inside each point, for `valueIn`. Most of a recording is here, and little of it is read. */
  contents: string[];
}

export interface GpxDocument {
  labels: Labels;
  trackSegments: Segment[];
  routes: Segment[];
  waypoints: { point: LatLng; labels: Labels }[];
  unreadablePoints: number;
}

type Attributes = Partial<Record<string, string>> | undefined;

/** A node of fast-xml-parser's ordered tree: `{[name]: children, ':@': attributes}`. */
type XmlNode = Record<string, XmlNode[]> & {
  ':@'?: Attributes;
  '#text'?: string;
};

const LABELS = ['name', 'desc', 'sym', 'type', 'surface'] as const;
const CDATA = '#cdata';
/** The share of an import's progress that reading takes. */
const READING = 0.9;

/** A point's tag as nearly every program writes it. */
const USUAL_POINT = /^<\w+ lat="([-\d.]+)" lon="([-\d.]+)" ?\/?>$/;

const entities = new EntityDecoder({ namedEntities: ALL_ENTITIES });

/** Reads what a GPX file holds, with no judgement of it but to drop impossible points. */
export function* readDocument(bytes: Uint8Array): Work<GpxDocument> {
  const text = yield* decode(bytes);
  const hasShapedRoutes = /[<:]rpt\s/.test(text);
  const unparsed = hasShapedRoutes ? ['trkpt'] : ['trkpt', 'rtept'];
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    // `removeNSPrefix` would also split the name of every attribute.
    transformTagName: localName,
    parseTagValue: false,
    trimValues: false,
    processEntities: false,
    cdataPropName: CDATA,
    jPath: false,
    stopNodes: unparsed.map(name => `..${name}`),
  });
  const parse = (xml: string): XmlNode[] => {
    try {
      return parser.parse(xml);
    } catch {
      throw new GpxRefusal('gpx_malformed');
    }
  };
  const { document, visit, addUsualPoints } = createReader();
  for (const { xml, reopened, end, wholes } of sliceXml(text, unparsed)) {
    if (!addUsualPoints(wholes)) visit(parse(xml), '', reopened);
    yield (READING * end) / text.length;
  }
  return document;
}

function createReader() {
  const document: GpxDocument = {
    labels: {},
    trackSegments: [],
    routes: [],
    waypoints: [],
    unreadablePoints: 0,
  };
  // The track, route or waypoint being read, which may span slices.
  let labels: Labels = {};
  let segment: Segment | null = null;
  let routePoint = -1;

  const addSegment = (list: Segment[]) => {
    const added = { labels, points: [], contents: [] };
    list.push(added);
    return added;
  };

  function positionOf(attributes: Attributes): LatLng | null {
    const lat = toNumber(attributes?.lat);
    const lng = toNumber(attributes?.lon);
    if (Number.isNaN(lat + lng)) document.unreadablePoints++;
    // Devices write 0,0 for no fix, and latitudes such as 100 to mark a pause.
    const possible = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
    return possible && (lat !== 0 || lng !== 0) ? [lat, lng] : null;
  }

  function addPoint(attributes: Attributes, content = ''): number {
    const point = positionOf(attributes);
    if (!point) return -1;
    segment ??= addSegment(document.trackSegments);
    segment.contents.push(content);
    return segment.points.push(point) - 1;
  }

  /** The middle of a long file is only such points, which need no tree. False for any other slice. */
  function addUsualPoints(wholes: XmlSlice['wholes']): boolean {
    const tags = wholes?.map(({ tag }) => USUAL_POINT.exec(tag));
    if (!tags?.every(tag => tag !== null)) return false;
    tags.forEach(([, lat, lon], i) =>
      addPoint({ lat, lon }, wholes![i]!.content),
    );
    return true;
  }

  function begin(name: string, parent: string, node: XmlNode) {
    const children = node[name]!;
    if (name === 'trkpt' || name === 'rtept')
      routePoint = addPoint(node[':@'], children[0]?.['#text']);
    else if (name === 'rpt' && segment) addPoint(node[':@']);
    else if (name === 'trkseg') segment = addSegment(document.trackSegments);
    else if (name === 'ele' && parent === 'rtept' && segment && routePoint >= 0)
      segment.contents[routePoint] = `<ele>${textOf(children)}</ele>`;
    else if (parent === 'gpx' && ['trk', 'rte', 'wpt'].includes(name)) {
      labels = {};
      segment = name === 'rte' ? addSegment(document.routes) : null;
      const point = name === 'wpt' && positionOf(node[':@']);
      if (point) document.waypoints.push({ point, labels });
    } else {
      const label = LABELS.find(known => known === name);
      if (!label) return;
      if (parent === 'gpx' || parent === 'metadata')
        document.labels[label] ??= textOf(children);
      else if (['trk', 'rte', 'wpt'].includes(parent) || label === 'surface')
        labels[label] ??= textOf(children);
    }
  }

  function visit(nodes: XmlNode[], parent: string, reopened: number) {
    nodes.forEach((node, i) => {
      if ('#text' in node) return;
      const name = Object.keys(node)[0]!;
      const resumed = i === 0 && reopened > 0;
      if (!resumed) begin(name, parent, node);
      visit(node[name]!, name, resumed ? reopened - 1 : 0);
    });
  }

  return { document, visit, addUsualPoints };
}

/** No field holds more, even written wholly in entities, so the rest is not worth decoding. */
const head = (text = '') => text.slice(0, 16_384);

function textOf(nodes: XmlNode[]): string {
  return nodes
    .map(node => {
      if (node['#text'] !== undefined)
        return entities.decode(head(node['#text']));
      const children = Object.values(node)[0] as XmlNode[];
      return CDATA in node ? head(children[0]?.['#text']) : textOf(children);
    })
    .join('');
}

/** NaN unless it is a number. Some exporters write the decimal comma of their locale. */
export const toNumber = (text: string | undefined): number =>
  Number(text) || (text?.trim() ? Number(text.replace(',', '.')) : NaN);

/** Makes a reader of the text of one element in a point's content. */
export function valueIn(localNames: string) {
  const element = new RegExp(
    `<(?:[\\w.-]+:)?(?:${localNames})(?:\\s[^<>]*)?>\\s*(?:<!\\[CDATA\\[)?([^<\\]]*)`,
  );
  return (content: string) => element.exec(content)?.[1];
}
