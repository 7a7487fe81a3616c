import { z } from 'zod';

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

type MetricUnit = 'mm' | 'cm' | 'm' | 'km' | 'g' | 'kg' | 'km/h' | '°C';

interface DisplayUnit {
  symbol: string;
  convert: (metricValue: number) => number;
}

const MEASUREMENT_TOKEN = /\{(-?\d+(?:\.\d+)?)(?:-(\d+(?:\.\d+)?))? (mm|cm|m|km|g|kg|km\/h|°C)\}/g;
const CENTIMETRES_PER_UNIT = { mm: 0.1, cm: 1, m: 100 };
const GRAMS_PER_UNIT = { g: 1, kg: 1000 };

const exactFormat = new Intl.NumberFormat('en', { maximumSignificantDigits: 4 });
const convertedFormat = new Intl.NumberFormat('en', { maximumSignificantDigits: 2 });
const integerFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

function createScaledUnit(symbol: string, factor: number): DisplayUnit {
  return { symbol, convert: (metricValue) => metricValue * factor };
}

/** `largestValue` selects between inches and feet, and between ounces and pounds. */
function getImperialUnit(unit: MetricUnit, largestValue: number): DisplayUnit {
  switch (unit) {
    case 'mm':
    case 'cm':
    case 'm': {
      const inchesPerUnit = CENTIMETRES_PER_UNIT[unit] / 2.54;
      return largestValue * inchesPerUnit < 39
        ? createScaledUnit('in', inchesPerUnit)
        : createScaledUnit('ft', inchesPerUnit / 12);
    }
    case 'g':
    case 'kg': {
      const ouncesPerUnit = GRAMS_PER_UNIT[unit] / 28.3495;
      return largestValue * ouncesPerUnit < 16
        ? createScaledUnit('oz', ouncesPerUnit)
        : createScaledUnit('lb', ouncesPerUnit / 16);
    }
    case 'km':
      return createScaledUnit('mi', 0.621371);
    case 'km/h':
      return createScaledUnit('mph', 0.621371);
    case '°C':
      return { symbol: '°F', convert: (celsius) => celsius * 1.8 + 32 };
  }
}

function formatValues(metricValues: number[], unit: MetricUnit, units: Units): string {
  if (units === 'metric')
    return joinRange(
      metricValues.map((value) => exactFormat.format(value)),
      unit,
    );
  const { symbol, convert } = getImperialUnit(unit, Math.max(...metricValues));
  const format = unit === '°C' ? integerFormat : convertedFormat;
  return joinRange(
    metricValues.map((value) => format.format(convert(value))),
    symbol,
  );
}

function joinRange(formattedValues: string[], symbol: string): string {
  return `${[...new Set(formattedValues)].join('–')} ${symbol}`;
}

/** Replaces each metric token in `text`, such as `{14 cm}` or `{12-14 cm}`, with its value in `units`. */
export function formatMeasurements(text: string, units: Units): string {
  return text.replace(MEASUREMENT_TOKEN, (_token, low: string, high: string | undefined, unit: MetricUnit) =>
    formatValues(high === undefined ? [Number(low)] : [Number(low), Number(high)], unit, units),
  );
}
