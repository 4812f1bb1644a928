import type { Session, VerifyCodeRequest } from '@dayline/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/services/api';

export function useSendCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email) => api.sendCode({ email }) });
}

export function useVerifyCode(): UseMutationResult<
  Session,
  Error,
  VerifyCodeRequest
> {
  return useMutation({ mutationFn: (request) => api.verifyCode(request) });
}
