import { createBox } from './geometry';
import { layoutText } from './layoutText';

function getLines(text) {
  const paragraph = { text, font: 'heading', fontSize: 100, color: 'black' };
  return layoutText([paragraph], createBox(0, 0, 400, 400)).map((line) => line.text);
}

describe('layoutText', () => {
  it('keeps a short text on one line', () => {
    expect(getLines('Mary Ann')).toEqual(['Mary Ann']);
  });

  it('breaks a long text into two lines of similar width', () => {
    expect(getLines('Anna Maria Sofia Lopez')).toEqual(['Anna Maria', 'Sofia Lopez']);
  });

  it('breaks Japanese between characters', () => {
    expect(getLines('小さな梅の赤ちゃん達')).toEqual(['小さな梅の', '赤ちゃん達']);
  });

  it('never breaks inside a word', () => {
    expect(getLines('Maximilianalexander')).toEqual(['Maximilianalexander']);
  });
});
