const ONE_GREY_PIXEL =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGPomr0FAAOMAdoqYb59AAAAAElFTkSuQmCC";

/** Every scripted badge and photo. */
export function plainPicture(): Response {
  return new Response(Buffer.from(ONE_GREY_PIXEL, "base64"), {
    headers: { "content-type": "image/png" },
  });
}
