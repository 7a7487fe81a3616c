import { describe, expect, it } from 'vitest';
import { cleanAuthor, isDrawing } from './photoMetadata';

describe('cleanAuthor', () => {
  it.each([
    ['Ann Lee', 'Ann Lee'],
    ['User:Lee (talk)', 'Lee'],
    ['The original uploader was Lee at English Wikipedia .', 'Lee'],
    ['(c) Ann Lee, some rights reserved (CC BY)', 'Ann Lee'],
    ['Ann Lee from Leeds, UK', 'Ann Lee'],
    ['Ann Lee <lee@example.com>', 'Ann Lee'],
    ['Owl.jpg : Ann Lee derivative work: Kim ( talk )', 'Ann Lee, edited by Kim'],
    ['unbekannt', undefined],
    ['Own work', undefined],
    ['Owl.jpg : Ann Lee from Leeds derivative w...', undefined],
  ])('reduces "%s" to %s', (author, expectedName) => {
    expect(cleanAuthor(author)).toBe(expectedName);
  });
});

describe('isDrawing', () => {
  it.each([
    [{ file: 'Wasserfledermaus-drawing.jpg' }, true],
    [{ file: 'OtusRufescensKeulemans.jpg' }, true],
    [{ file: 'Otus_rufescens_1838.jpg' }, true],
    [{ file: 'Otus.jpg', author: 'John Gould' }, true],
    [{ file: 'Grey_Wolf.jpg' }, false],
    [{ file: 'Painted_Bunting_2018.jpg', author: 'Ann Smith' }, false],
  ])('classifies %j as %s', (photo, expectedResult) => {
    expect(isDrawing(photo)).toBe(expectedResult);
  });
});
