import path from 'node:path';
import { ROOT } from '../paths';
import { hasFts5, readerOf } from './project-files';

export function iosPromises(project: string): Record<string, boolean> {
  const read = readerOf(path.join(project, 'ios'));
  const info = read('*/Info.plist');
  const privacy = read('*/PrivacyInfo.xcprivacy');
  return {
    'user.db is kept in Library': readerOf(ROOT)('src/platform/sql/databases.ts').includes(
      "Platform.OS === 'ios' ? IOS_LIBRARY_PATH",
    ),
    'Library is excluded from iCloud backup at each launch':
      /didFinishLaunchingWithOptions.*\.libraryDirectory.*isExcludedFromBackup = true.*setResourceValues.*return super\.application/s.test(
        read('*/AppDelegate.swift'),
      ),
    'there is no entitlement, for push, iCloud or anything else':
      !read('*/*.entitlements').includes('<key>'),
    'nothing runs in the background': !info.includes('UIBackgroundModes'),
    'Face ID is the only thing asked for':
      info.match(/\w+UsageDescription/g)?.join() === 'NSFaceIDUsageDescription',
    'the privacy manifest declares no collection': privacy.includes(
      '<key>NSPrivacyCollectedDataTypes</key><array/>',
    ),
    'the privacy manifest declares no tracking':
      privacy.includes('<key>NSPrivacyTracking</key><false/>') &&
      privacy.includes('<key>NSPrivacyTrackingDomains</key><array/>'),
    'the privacy manifest is bundled': read('*.xcodeproj/project.pbxproj').includes(
      'PrivacyInfo.xcprivacy in Resources',
    ),
    'development builds reach Metro': info.includes('<key>NSAllowsLocalNetworking</key><true/>'),
    'FTS5 is on': hasFts5(project),
  };
}
