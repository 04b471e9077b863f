import type { Printer } from '../../../src/device';
import { devServer } from '../devServer';
import { failIfDiskFull } from './disk';

export function createPrinter(): Printer {
  return {
    async print({ html, fileName }) {
      failIfDiskFull();
      const { data } = await devServer.post<Blob>(
        '/print',
        { html },
        { responseType: 'blob' },
      );
      return { uri: URL.createObjectURL(data), name: `${fileName}.pdf` };
    },
  };
}
