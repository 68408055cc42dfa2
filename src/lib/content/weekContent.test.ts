import { listWeeks } from '../pregnancy/gestation';
import { getWeekContent } from './weekContent';

const contents = listWeeks(1, 40).map(getWeekContent);

it('is ordered by week', () => {
  expect(contents.map(({ week }) => week)).toEqual(listWeeks(1, 40));
});

it('has a paragraph, a fact, two milestones and two tips for every week', () => {
  const incompleteWeeks = contents.filter(
    ({ development, fact, milestones, tips }) =>
      !development || !fact || milestones.length < 2 || tips.length < 2,
  );
  expect(incompleteWeeks).toEqual([]);
});

it('repeats no sentence', () => {
  const sentences = contents
    .flatMap(({ development, fact, milestones, tips }) => [
      development,
      fact,
      ...milestones,
      ...tips,
    ])
    .flatMap((text) => text.split(/(?<=[.?!])\s/));
  expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([]);
});

it('rejects a week outside 1 to 40', () => {
  expect(() => getWeekContent(41)).toThrow('week must be an integer from 1 to 40, received 41');
});
