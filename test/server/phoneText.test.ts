import { compileFunction } from 'node:vm';
import { transformFileSync } from '@babel/core';

test('compiled for a phone, cleanText drops only what the server would refuse', () => {
  const { code } = transformFileSync(
    require.resolve('../../core/src/text.ts'),
    {
      configFile: false,
      presets: [
        [
          'module:@react-native/babel-preset',
          { unstable_transformProfile: 'hermes-stable', dev: false },
        ],
      ],
    },
  );
  const onPhone = {};
  compileFunction(code, ['exports', 'require'])(onPhone, require);
  expect(onPhone.cleanText('125\udc00 ft\ud83d 🔧\0\ufffc')).toBe('125 ft 🔧');
});
