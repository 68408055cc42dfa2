import { createBirthSchema } from './birthForm';

function parseValues(units, values) {
  const schema = createBirthSchema({ startDate: '2026-10-01', endDate: '2027-07-01' }, units);
  return schema.safeParse({
    date: '2027-06-30',
    name: '',
    weight: '',
    ounces: '',
    bodyLength: '',
    ...values,
  });
}

it('needs only a date', () => {
  expect(parseValues('imperial', {}).data).toEqual({
    type: 'born',
    date: '2027-06-30',
    name: '',
    weightG: null,
    lengthCm: null,
  });
});

it('converts pounds and ounces to grams', () => {
  expect(parseValues('imperial', { weight: '7', ounces: '8' }).data.weightG).toBeCloseTo(3401.94);
});

it('converts inches to centimeters', () => {
  expect(parseValues('imperial', { bodyLength: '20' }).data.lengthCm).toBeCloseTo(50.8);
});

it('reads a decimal comma', () => {
  expect(parseValues('metric', { bodyLength: '50,5' }).data.lengthCm).toBe(50.5);
});

it.each([
  ['metric', { weight: '3.4' }, 'Check the weight. It’s in grams, such as 3400.'],
  ['metric', { weight: '3,400' }, 'Check the weight. It’s in grams, such as 3400.'],
  ['imperial', { weight: '3400' }, 'Check the weight. It’s in pounds, such as 7.'],
  ['imperial', { weight: '7', ounces: '16' }, 'Enter less than 16.'],
  ['imperial', { bodyLength: '51' }, 'Check the length. It’s in inches, such as 20.'],
  ['metric', { bodyLength: 'long' }, 'Enter a number.'],
  ['metric', { date: '2027-07-02' }, 'Choose a day between the start of this pregnancy and today.'],
])('in %s units rejects %j', (units, values, expectedMessage) => {
  expect(parseValues(units, values).error.issues[0].message).toBe(expectedMessage);
});
