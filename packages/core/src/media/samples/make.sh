#!/bin/sh
# Makes the samples in this folder, with ImageMagick, ffmpeg and exiftool.
# Each carries a location, and the word SECRET wherever a camera would name itself or the place.
set -eu
cd "$(dirname "$0")"
rm -f tagged*
film() { ffmpeg -v error -f lavfi -i testsrc=s=64x48:r=10:d=0.6 -f lavfi -i sine=d=0.6:r=8000 "$@"; }
tag() {
  exiftool -q -m -overwrite_original -Make=SECRET -Model=SECRET -SerialNumber=SECRET \
    -GPSLatitude=48.8584 -GPSLatitudeRef=N -GPSLongitude=2.2945 -GPSLongitudeRef=E \
    -XMP:City=SECRET -XMP:GPSLatitude=48.8584 -Comment=SECRET "$@"
}

for format in jpg png webp gif heic avif; do
  convert -size 64x48 gradient:red-blue -depth 8 "tagged.$format"
done
convert tagged.jpg -interlace JPEG tagged-progressive.jpg
convert tagged.jpg -resize 8x6 tagged.tiff
tag tagged.gif tagged.heic tagged.avif tagged.tiff tagged-progressive.jpg
tag -Orientation#=6 tagged.png tagged.webp
tag -Orientation#=6 -IPTC:City=SECRET "-ThumbnailImage<=tagged-progressive.jpg" \
  -ColorSpace#=65535 -InteropIndex#=R03 tagged.jpg

place="-metadata location=+48.8584+002.2945/ -metadata make=SECRET -metadata comment=SECRET"
place="$place -metadata:s:v handler_name=SECRET -metadata:s:v encoder=SECRET -pix_fmt yuv420p"
printf '1\n00:00:00,000 --> 00:00:00,300\nSECRET 48.8584\n\n2\n00:00:00,300 --> 00:00:00,600\nSECRET\n' >route.srt
film -i route.srt -map 0 -map 1 -map 2 -c:s mov_text $place -movflags faststart tagged.mp4
film $place -c:v libx265 -x265-params log-level=none:info=0 -tag:v hvc1 -c:a pcm_s16le \
  -timecode 01:00:00:00 -metadata com.apple.quicktime.location.ISO6709=+48.8584+002.2945/ \
  -movflags use_metadata_tags tagged.mov
film $place -g 3 -movflags frag_keyframe+empty_moov tagged-fragments.mp4
film $place tagged.webm
rm route.srt
tag -Rotation=90 tagged.mp4

# A motion photo: a still with a clip after its end.
cat tagged.jpg tagged.mp4 >tagged-motion.jpg
