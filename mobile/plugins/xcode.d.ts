// The parts of the untyped `xcode` package, behind `withXcodeProject`, that the plugins use.
declare module 'xcode' {
  export type PBXFile = { lastKnownFileType?: string };

  export type XcodeProject = {
    findTargetKey: (name: string) => string | null;
    addBuildPhase: (filePaths: string[], type: string, name: string, targetKey: string) => void;
    addToPbxFileReferenceSection: (file: PBXFile) => void;
    addToPbxBuildFileSection: (file: PBXFile) => void;
    addToPbxResourcesBuildPhase: (file: PBXFile) => void;
  };
}
