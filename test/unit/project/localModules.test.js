import fs from 'node:fs';
import path from 'node:path';
import { Language, Parser } from 'web-tree-sitter';

import { PROJECT_DIRECTORY, runAutolinking } from '../../support/nativeProject';

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');
const moduleNames = fs.readdirSync(MODULES_DIRECTORY);

function listSourceFiles(directory, extension) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith(extension))
    .map((file) => path.join(directory, file));
}

describe.each([
  {
    platform: 'android',
    language: 'kotlin',
    extension: '.kt',
    getClassNames: ({ projects }) => projects[0].modules.map(({ classifier }) => classifier),
  },
  {
    platform: 'apple',
    language: 'swift',
    extension: '.swift',
    getClassNames: ({ modules }) => modules.map((entry) => entry.class),
  },
])('$platform', ({ platform, language, extension, getClassNames }) => {
  let linkedModules;
  let parser;

  beforeAll(async () => {
    linkedModules = runAutolinking('resolve', platform).modules;
    await Parser.init();
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
    parser = new Parser().setLanguage(await Language.load(fs.readFileSync(grammarPath)));
  });

  function hasSyntaxError(source) {
    return parser.parse(source).rootNode.hasError;
  }

  test('the parser reports an unclosed class', () => {
    expect(hasSyntaxError('class Example {')).toBe(true);
  });

  describe.each(moduleNames)('%s', (moduleName) => {
    const files = listSourceFiles(path.join(MODULES_DIRECTORY, moduleName), extension);
    const sources = files.map((file) => fs.readFileSync(file, 'utf8'));

    test('autolinking finds a class that the sources declare', () => {
      const [className] = getClassNames(
        linkedModules.find(({ packageName }) => packageName === moduleName),
      );
      expect(sources.join('\n')).toContain(`class ${className.split('.').at(-1)}`);
    });

    // A syntax check only: it resolves no names and checks no types.
    test(`the ${language} files parse`, () => {
      expect(files.filter((_, index) => hasSyntaxError(sources[index]))).toEqual([]);
    });
  });
});
