import { format } from 'date-fns';
import XmlBuilder from 'fast-xml-builder';
import Papa from 'papaparse';
import { getPercentage } from './candidate';
import { getPosition, type Find } from './find';

const CSV_COLUMNS = [
  'date',
  'time',
  'common_name',
  'scientific_name',
  'taxon_group',
  'confidence_percent',
  'method',
  'status',
  'latitude',
  'longitude',
  'location_source',
  'duration_seconds',
  'notes',
  'created_at_utc',
  'id',
];
/** Papa Parse's default pattern misses a formula that has a line break. */
const FORMULA_PREFIX = /^(\s*[=+\-@]|[\t\r])/;
/** XML 1.0 cannot represent these characters, even escaped. */
const XML_FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;
const COORDINATE_DECIMAL_COUNT = 6;

function roundTo(value: number | null, decimalCount: number): number | null {
  return value === null ? null : Number(value.toFixed(decimalCount));
}

function getCsvRow(find: Find): unknown[] {
  const confidence = find.species?.confidence ?? null;
  return [
    ...format(find.createdAt, 'yyyy-MM-dd HH:mm').split(' '),
    find.species?.commonName,
    find.species?.scientificName,
    find.species?.taxonGroup,
    confidence === null ? null : getPercentage(confidence),
    find.method,
    find.status,
    roundTo(find.lat, COORDINATE_DECIMAL_COUNT),
    roundTo(find.lng, COORDINATE_DECIMAL_COUNT),
    find.locationSource,
    roundTo(find.durationSec, 1),
    find.notes,
    find.createdAt,
    find.id,
  ];
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatCsv(finds: readonly Find[]): string {
  const table = { fields: CSV_COLUMNS, data: finds.map(getCsvRow) };
  return Papa.BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PREFIX });
}

/** One waypoint per located find. `unidentifiedName` names the finds without a species. */
export function formatGpx(finds: readonly Find[], unidentifiedName: string): string {
  const waypoints = finds.flatMap((find) => {
    const position = getPosition(find);
    if (!position) return [];
    return {
      '@_lat': position.latitude.toFixed(COORDINATE_DECIMAL_COUNT),
      '@_lon': position.longitude.toFixed(COORDINATE_DECIMAL_COUNT),
      time: find.createdAt,
      name: find.species?.commonName ?? unidentifiedName,
      cmt: find.species?.scientificName,
      desc: find.notes.replace(XML_FORBIDDEN_CHARACTERS, '') || undefined,
      type: find.method,
    };
  });
  return new XmlBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Fernlark',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      wpt: waypoints,
    },
  });
}
