// @ts-check
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DOCUMENT_DIRECTORY = `    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    do {
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude the document directory from backups: %@", error.localizedDescription)
    }`;

/**
 * Keeps the iOS document directory, which holds the outbox and its media, out of iCloud and
 * computer backups. iOS offers this only as a file attribute, and no Expo module sets it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutDocumentBackup = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegateConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENT_DIRECTORY,
      tag: 'snagline-without-document-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });

module.exports = withoutDocumentBackup;
