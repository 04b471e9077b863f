import path from 'node:path';
import { parse } from 'plist';
import { z } from 'zod';
import {
  FONTS,
  IOS_APP,
  listFiles,
  missingFrom,
  readText,
  readXml,
  unless,
  type Problems,
} from './tools';

// CocoaPods copies these into the app.
const ICON_FONTS = 'node_modules/@react-native-vector-icons/feather/fonts';

const holding = (...wanted: string[]) =>
  z
    .array(z.string())
    .refine(
      have => missingFrom(have, wanted).length === 0,
      `must list ${wanted.join(' and ')}`,
    );
const orientations = holding(
  'UIInterfaceOrientationPortrait',
  'UIInterfaceOrientationLandscapeLeft',
);

const infoSchema = z.looseObject({
  CFBundleDisplayName: z.literal('Sayslip'),
  LSApplicationQueriesSchemes: holding('sms'),
  NSAppTransportSecurity: z.object({
    NSAllowsArbitraryLoads: z.literal(false),
  }),
  NSCameraUsageDescription: z.string().min(1),
  NSPhotoLibraryUsageDescription: z.string().min(1),
  UIAppFonts: z.array(z.string()),
  UIApplicationSceneManifest: z.object({
    UISceneConfigurations: z.object({
      UIWindowSceneSessionRoleApplication: z.tuple([
        z.object({ UISceneDelegateClassName: z.string() }),
      ]),
    }),
  }),
  UILaunchStoryboardName: z.string(),
  UISupportedInterfaceOrientations: orientations,
  'UISupportedInterfaceOrientations~ipad': orientations,
});

const privacySchema = z.object({
  NSPrivacyAccessedAPITypes: z
    .array(z.object({ NSPrivacyAccessedAPIType: z.string() }))
    .transform(types =>
      types.map(type =>
        type.NSPrivacyAccessedAPIType.replace(
          'NSPrivacyAccessedAPICategory',
          '',
        ),
      ),
    )
    .pipe(
      holding('DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'),
    ),
  NSPrivacyCollectedDataTypes: z.array(z.unknown()).min(1),
  NSPrivacyTracking: z.literal(false),
});

function readPlist<Shape>(
  root: string,
  name: string,
  schema: z.ZodType<Shape>,
): Shape {
  const { data, error } = schema.safeParse(
    parse(readText(root, `${IOS_APP}/${name}`)),
  );
  if (error) throw new Error(`${name}:\n${z.prettifyError(error)}`);
  return data;
}

/** The files that the launch screen and the asset catalog name. */
function assetsNamed(
  root: string,
  files: string[],
  storyboard: string,
): string[] {
  const sets: Record<string, string> = {
    image: 'imageset',
    namedColor: 'colorset',
  };
  const launch = readXml(root, `${IOS_APP}/${storyboard}.storyboard`)
    .filter(({ tagName }) => tagName in sets)
    .map(
      asset =>
        `${IOS_APP}/Images.xcassets/${asset.getAttribute('name')}.${sets[asset.tagName]}/Contents.json`,
    );
  const pictures = files
    .filter(file => file.endsWith('/Contents.json'))
    .flatMap(file => {
      const { images = [] }: { images?: { filename?: string }[] } = JSON.parse(
        readText(root, file),
      );
      return images.map(({ filename = '(unnamed)' }) =>
        path.posix.join(file, '..', filename),
      );
    });
  return [...launch, ...pictures];
}

export function checkIosApp(root: string): Problems {
  readPlist(root, 'PrivacyInfo.xcprivacy', privacySchema);
  const info = readPlist(root, 'Info.plist', infoSchema);
  const files = listFiles(root, IOS_APP);
  const fonts = [...listFiles(root, FONTS), ...listFiles(root, ICON_FONTS)].map(
    file => path.basename(file),
  );
  const permissions = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const sceneClass = scene.UISceneDelegateClassName.replace(
    '$(PRODUCT_MODULE_NAME).',
    '',
  );

  return [
    ...missingFrom(info.UIAppFonts, fonts).map(
      font => `UIAppFonts lacks ${font}.`,
    ),
    ...missingFrom(fonts, info.UIAppFonts).map(
      font => `UIAppFonts names ${font}, which doesn't exist.`,
    ),
    ...missingFrom(Object.keys(infoSchema.shape), permissions).map(
      key => `The app has no use for ${key}.`,
    ),
    ...unless(
      files.includes(`${IOS_APP}/${sceneClass}.swift`),
      `The scene's delegate, ${sceneClass}, doesn't exist.`,
    ),
    ...missingFrom(
      files,
      assetsNamed(root, files, info.UILaunchStoryboardName),
    ).map(file => `${file} doesn't exist.`),
  ];
}
