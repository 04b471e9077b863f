import axios from 'axios';

/** The dev server's own routes. Naming the adapter keeps them out of airplane mode. */
export const devServer = axios.create({ baseURL: '/api/dev', adapter: 'xhr' });
