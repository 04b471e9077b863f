import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseOpenStep } from 'plist';
import {
  APP_ID,
  FONTS,
  IOS_APP,
  listFiles,
  missingFrom,
  readText,
  unless,
  type Problems,
} from './tools';

interface ProjectObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, string>;
}

interface Project {
  rootObject: string;
  objects: Record<string, ProjectObject>;
}

const OBJECT_ID = /\b[0-9A-F]{24}\b/g;
const SOURCE = /\.(swift|mm?)$/;
const RESOURCE = /\.(storyboard|xcassets|xcprivacy|ttf)$/;

/** The repository's files that a group reaches, by id. */
function filesUnder(
  project: Project,
  id: string,
  parent: string,
): [string, string][] {
  const object = project.objects[id];
  // Products, and what `pod install` writes, exist only after a build.
  if (object?.sourceTree !== '<group>' || object.path === 'Pods') return [];
  const here = path.posix.join(parent, object.path ?? '');
  return object.children
    ? object.children.flatMap(child => filesUnder(project, child, here))
    : [[id, here]];
}

export function checkXcodeProject(root: string): Problems {
  const project = parseOpenStep(
    readText(root, `${IOS_APP}.xcodeproj/project.pbxproj`),
  ) as unknown as Project;
  const dangling = missingFrom(
    Object.keys(project.objects),
    JSON.stringify(project).match(OBJECT_ID) ?? [],
  );
  if (dangling.length > 0)
    return dangling.map(
      id => `The project names ${id}, which it doesn't define.`,
    );

  const get = (id = '') => project.objects[id];
  const target = Object.values(project.objects).find(
    ({ isa }) => isa === 'PBXNativeTarget',
  );
  const paths = new Map(
    filesUnder(project, get(project.rootObject)?.mainGroup ?? '', 'ios'),
  );
  const inPhase = (isa: string) =>
    (
      target?.buildPhases?.map(get).find(phase => phase?.isa === isa)?.files ??
      []
    ).flatMap(id => paths.get(get(id)?.fileRef ?? '') ?? []);
  const configurations = (
    get(target?.buildConfigurationList)?.buildConfigurations ?? []
  ).map(id => get(id)?.buildSettings ?? {});

  const referenced = new Set([
    ...paths.values(),
    ...configurations
      .flatMap(settings => [
        settings.INFOPLIST_FILE,
        settings.SWIFT_OBJC_BRIDGING_HEADER,
      ])
      .map(file => `ios/${file}`),
  ]);
  const onDisk = new Set(
    [...listFiles(root, IOS_APP), ...listFiles(root, FONTS)].map(file =>
      file.replace(/(?<=\.xcassets)\/.*/, ''),
    ),
  );
  const ofKind = (kind: RegExp) => [...onDisk].filter(file => kind.test(file));

  return [
    ...[...referenced]
      .filter(file => !existsSync(path.join(root, file)))
      .map(file => `${file} is in the project, but not on disk.`),
    ...missingFrom(inPhase('PBXSourcesBuildPhase'), ofKind(SOURCE)).map(
      file => `${file} is not compiled.`,
    ),
    ...missingFrom(inPhase('PBXResourcesBuildPhase'), ofKind(RESOURCE)).map(
      file => `${file} is not copied into the app.`,
    ),
    ...unless(
      configurations.every(
        settings => settings.PRODUCT_BUNDLE_IDENTIFIER === APP_ID,
      ),
      `The bundle id is not ${APP_ID}.`,
    ),
  ];
}
