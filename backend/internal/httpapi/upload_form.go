package httpapi

import (
	"encoding/base64"
	"errors"
	"io"
	"mime/multipart"
	"strings"

	"github.com/google/uuid"

	"snagline/internal/apperror"
	"snagline/internal/attachment"
)

// maxFormFieldBytes is sized for a video's base64 thumbnail.
const maxFormFieldBytes = 2_000_000

// readUploadForm reads the fields up to the file, whose content stays unread in the result.
func readUploadForm(form *multipart.Reader) (attachment.Upload, error) {
	fields := map[string]string{}
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return attachment.Upload{}, apperror.NewInvalid("file", "Choose a photo or video")
		}
		if err != nil {
			return attachment.Upload{}, errMalformedBody
		}
		switch name := part.FormName(); name {
		case "file":
			return parseUploadFields(fields, part)
		case "ticketId", "clientId", "thumbnail":
			if fields[name], err = readFormField(part); err != nil {
				return attachment.Upload{}, err
			}
		}
	}
}

func readFormField(part *multipart.Part) (string, error) {
	value, err := io.ReadAll(io.LimitReader(part, maxFormFieldBytes+1))
	if err != nil {
		return "", errMalformedBody
	}
	if len(value) > maxFormFieldBytes {
		return "", apperror.NewTooLarge("The value of “" + part.FormName() + "” is larger than 2 MB")
	}
	return strings.TrimSpace(string(value)), nil
}

func parseUploadFields(fields map[string]string, content io.Reader) (attachment.Upload, error) {
	fieldErrors := apperror.FieldErrors{}
	parseID := func(name string) uuid.UUID {
		id, err := uuid.Parse(fields[name])
		if err != nil || id == uuid.Nil {
			fieldErrors.Add(name, "Send “"+name+"” as a UUID, before the file")
		}
		return id
	}
	upload := attachment.Upload{TicketID: parseID("ticketId"), ClientID: parseID("clientId"), Content: content}
	var err error
	if upload.Thumbnail, err = base64.StdEncoding.DecodeString(fields["thumbnail"]); err != nil {
		fieldErrors.Add("thumbnail", "Send “thumbnail” as a JPEG image in base64")
	}
	return upload, fieldErrors.Err()
}
