import type { CreateTimeBlockRequest } from '@dayline/core';
import type { Control } from 'react-hook-form';

export interface TimeBlockFieldProps {
  control: Control<CreateTimeBlockRequest, unknown, CreateTimeBlockRequest>;
}
