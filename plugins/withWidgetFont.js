const { copyFile, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';

async function declareFont(infoPlistPath, fileName) {
  const infoPlist = await readFile(infoPlistPath, 'utf8');
  if (infoPlist.includes('UIAppFonts')) return;
  const declaration = `\t<key>UIAppFonts</key>\n\t<array><string>${fileName}</string></array>\n`;
  await writeFile(infoPlistPath, infoPlist.replace(/<\/dict>\s*<\/plist>/, `${declaration}$&`));
}

function addResource(project, fileName) {
  if (project.hasFile(fileName)) return;
  const targetUuid = project.findTargetKey(TARGET_NAME);
  if (!targetUuid) throw new Error(`The Xcode project has no target named ${TARGET_NAME}`);
  // expo-widgets creates the target without a resources phase.
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath: fileName,
    groupName: TARGET_NAME,
    isBuildFile: true,
    project,
    targetUuid,
  });
}

/**
 * Bundles a font with the iOS widget extension, which cannot use the fonts that the app loads.
 *
 * Mods run in reverse order of the `plugins` array in app.json, so list this before expo-widgets.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ fontPath: string }>}
 */
const withWidgetFont = (config, { fontPath }) =>
  withXcodeProject(config, async (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const targetDirectory = path.join(platformProjectRoot, TARGET_NAME);
    const fileName = path.basename(fontPath);
    await copyFile(path.join(projectRoot, fontPath), path.join(targetDirectory, fileName));
    await declareFont(path.join(targetDirectory, 'Info.plist'), fileName);
    addResource(modConfig.modResults, fileName);
    return modConfig;
  });

module.exports = withWidgetFont;
