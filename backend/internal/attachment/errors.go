package attachment

import (
	"errors"
	"io/fs"

	"snagline/internal/apperror"
	"snagline/internal/photo"
	"snagline/internal/video"
)

// ErrFileTooLarge reports a file of more than MaxFileBytes.
var ErrFileTooLarge = apperror.NewTooLarge("The file is larger than 50 MB")

var (
	errNotFound          = apperror.NewNotFound("This attachment doesn’t exist, or you no longer have access to it")
	errNoThumbnail       = apperror.NewNotFound("This video has no thumbnail")
	errIncompleteFile    = apperror.NewInvalid("file", "The file didn’t arrive in full")
	errUnsupportedFormat = apperror.NewUnsupportedMedia("The file is damaged or not supported. Use a JPEG photo, or an MP4 or MOV video.")
	errInvalidThumbnail  = apperror.NewUnsupportedMedia("The video’s thumbnail must be a JPEG image")
	errTooManyPixels     = apperror.NewTooLarge("The image is larger than 16 megapixels")
	errVideoTooLong      = apperror.NewTooLarge("The video is longer than 60 seconds")
	errLimitReached      = apperror.NewConflict("attachment_limit", "A ticket can have at most 5 attachments")
)

// mapProcessingError converts an error of package photo or video to the error that the API reports.
func mapProcessingError(err error) error {
	// A decoder reports a failure of the temporary file as bad content, which the app never retries.
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return apperror.NewUnavailable(err)
	}
	switch {
	case errors.Is(err, photo.ErrTooManyPixels):
		return errTooManyPixels
	case errors.Is(err, video.ErrTooLong):
		return errVideoTooLong
	case errors.Is(err, photo.ErrUndecodable), errors.Is(err, video.ErrUnsupported):
		return errUnsupportedFormat
	default:
		return apperror.NewUnavailable(err)
	}
}
