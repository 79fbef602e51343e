import { API_BASE } from '@fruit-auction/contract';
import axios from 'axios';
import { SERVER_ORIGIN } from '@/constants/server';

export const http = axios.create({
  baseURL: SERVER_ORIGIN + API_BASE,
  timeout: 12_000,
  // A list goes as `fruit=A&fruit=B`, without brackets.
  paramsSerializer: { indexes: null },
});
