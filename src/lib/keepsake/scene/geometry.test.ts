import { getCoverBox } from './geometry';

describe('getCoverBox', () => {
  const container = { width: 300, height: 300 };

  it('crops a landscape photo equally on both sides', () => {
    expect(getCoverBox({ width: 800, height: 600 }, container)).toMatchObject({
      x: -50,
      y: 0,
      width: 400,
      height: 300,
    });
  });

  it('crops less from the top of a portrait photo than from its bottom', () => {
    expect(getCoverBox({ width: 600, height: 900 }, container)).toMatchObject({
      x: 0,
      y: -50,
      width: 300,
      height: 450,
    });
  });
});
