import { sessionSchema, type Session } from '@sayslip/core';
import type { AxiosInstance } from 'axios';

export async function requestCode(
  http: AxiosInstance,
  email: string,
): Promise<void> {
  await http.post('/auth/request', { email });
}

export async function verifyCode(
  http: AxiosInstance,
  email: string,
  code: string,
): Promise<Session> {
  return sessionSchema.parse(
    (await http.post('/auth/verify', { email, code })).data,
  );
}

export async function refreshSession(
  http: AxiosInstance,
  refreshToken: string,
): Promise<Session> {
  return sessionSchema.parse(
    (await http.post('/auth/refresh', { refreshToken })).data,
  );
}
