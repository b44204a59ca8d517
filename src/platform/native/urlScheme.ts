/** Registered in android/app/build.gradle and ios/Formfern/Info.plist. */
export const URL_SCHEME = 'app.formfern';
