/** A 3:4 gradient PNG, which is about all that a phone's preview shows of a night sky. */
export const SKY_IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAABgAAAAgCAIAAACHPC9vAAAASklEQVRIx2NkYeNloAZgYWBgpJJBjFQyiJFaBlHNa9Rz0SD0GtMg8xrjaIIckl6jUjoa1nltsHltMOY1apVHg9BrowmSsIuoE/0AR0AA2lFfpswAAAAASUVORK5CYII=';
