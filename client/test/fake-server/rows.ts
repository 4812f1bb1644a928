import { ApiError } from '@dayline/core';

export function getRow(rows, id) {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new ApiError('not_found', `No row has id ${id}`);
  return row;
}

export function deleteRow(rows, id) {
  rows.splice(rows.indexOf(getRow(rows, id)), 1);
}
