import { ApiError, FILE_PROBLEM_CODES } from '@dayline/core';
import { describeImportError, TOO_LARGE_PROBLEM } from './problems';

it('gives each fileProblem its own title', () => {
  const titles = FILE_PROBLEM_CODES.map((code) => {
    const error = new ApiError('invalid_file', code, { fileProblem: { code } });
    return describeImportError(error).title;
  });

  expect(new Set(titles).size).toBe(FILE_PROBLEM_CODES.length);
});

it('reads a 413 with no fileProblem as the size limit', () => {
  const error = new ApiError('payload_too_large', 'file exceeds 10 MB');

  expect(describeImportError(error)).toBe(TOO_LARGE_PROBLEM);
});
