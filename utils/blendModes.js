/** Android 10. Earlier versions ignore a view's `mixBlendMode`. */
export const FIRST_ANDROID_API_WITH_BLEND_MODES = 29;
