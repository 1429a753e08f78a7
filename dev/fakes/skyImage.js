/** A 3:4 PNG of a dark blue gradient: the fake camera's preview background and its still. */
export const SKY_IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAABgAAAAgCAIAAACHPC9vAAAASklEQVRIx2NkYeNloAZgYWBgpJJBjFQyiJFaBlHNa9Rz0SD0GtMg8xrjaIIckl6jUjoa1nltsHltMOY1apVHg9BrowmSsIuoE/0AR0AA2lFfpswAAAAASUVORK5CYII=';
