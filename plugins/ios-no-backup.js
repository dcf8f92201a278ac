const { withAppDelegate } = require('expo/config-plugins');

const CALL = 'keepRecordsOutOfBackups()';
const END_OF_LAUNCH = 'return super.application(application, didFinishLaunchingWithOptions:';

// The folders are those of src/platform/files and src/platform/database. The mark covers all that a
// folder holds. File operations can clear it, so it is set at every launch.
const SWIFT = `
private func ${CALL} {
  let manager = FileManager.default
  let documents = manager.urls(for: .documentDirectory, in: .userDomainMask)[0]
  let library = manager.urls(for: .libraryDirectory, in: .userDomainMask)[0]
  let folders = [
    documents,
    documents.appendingPathComponent("files", isDirectory: true),
    library.appendingPathComponent("records", isDirectory: true),
  ]
  var values = URLResourceValues()
  values.isExcludedFromBackup = true
  for var folder in folders {
    do {
      try manager.createDirectory(at: folder, withIntermediateDirectories: true)
      try folder.setResourceValues(values)
    } catch {
      NSLog("%@", "Could not keep \\(folder.lastPathComponent) out of backups: \\(error)")
    }
  }
}
`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(CALL)) return mod;
    if (!contents.includes(END_OF_LAUNCH)) {
      throw new Error("Expo's AppDelegate has changed: adapt plugins/ios-no-backup.js to it.");
    }
    mod.modResults.contents =
      contents.replace(END_OF_LAUNCH, `${CALL}\n    ${END_OF_LAUNCH}`) + SWIFT;
    return mod;
  });
