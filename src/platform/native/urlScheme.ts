/** Registered in android/app/build.gradle and both Info.plist files under ios/Formfern/. */
export const URL_SCHEME = 'app.formfern';
