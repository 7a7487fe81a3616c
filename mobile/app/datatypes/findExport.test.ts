import { buildFind, buildIdentifiedFind, ROBIN } from '@fernlark/dev/testing/factories';
import Papa from 'papaparse';
import { formatCsv, formatGpx } from './findExport';

function exportCsvRow(overrides) {
  return Papa.parse(formatCsv([buildIdentifiedFind(ROBIN, overrides)]), { header: true }).data[0];
}

describe('CSV', () => {
  test('starts with a byte order mark', () => {
    expect(formatCsv([]).startsWith('\ufeffdate,time,')).toBe(true);
  });

  test('keeps commas, quotes, line breaks, accents and emoji in a note', () => {
    const notes = 'Café, "très" near\nthe pond 🐸';
    expect(exportCsvRow({ notes }).notes).toBe(notes);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=HYPERLINK("a")\nsecond line'])(
    'keeps the note %j as text',
    (notes) => {
      expect(exportCsvRow({ notes }).notes).toBe(`'${notes}`);
    },
  );

  test('writes negative coordinates as numbers', () => {
    expect(exportCsvRow({ lat: -33.86, lng: -0.1276 })).toMatchObject({
      latitude: '-33.86',
      longitude: '-0.1276',
    });
  });

  test('leaves the confidence of a user’s own choice empty', () => {
    expect(exportCsvRow({ species: { ...ROBIN, confidence: null } }).confidence_percent).toBe('');
  });
});

describe('GPX', () => {
  test('has one waypoint per located find', () => {
    const gpx = formatGpx([buildFind({ lat: -33.86, lng: 151.2 }), buildFind()], 'Unidentified');
    expect(gpx.match(/<wpt .*>/g)).toEqual(['<wpt lat="-33.860000" lon="151.200000">']);
  });

  test('escapes markup and drops control characters in a note', () => {
    const gpx = formatGpx([buildFind({ lat: 1, lng: 2, notes: '</desc> & \u0007more' })], 'Unidentified');
    expect(gpx).toContain('<desc>&lt;/desc&gt; &amp; more</desc>');
  });
});
