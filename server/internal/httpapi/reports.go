package httpapi

import (
	"context"

	"sumac/internal/apigen"
	"sumac/internal/report"
)

// SubmitReport handles POST /reports.
func (h *handler) SubmitReport(
	ctx context.Context, request apigen.SubmitReportRequestObject,
) (apigen.SubmitReportResponseObject, error) {
	body := request.Body
	reason := report.Reason(body.Reason)
	if (reason == report.Photo) != (body.PhotoID != nil) {
		return nil, newParameterError("body.photoId", getOrDefault(body.PhotoID, ""),
			`must be present if and only if reason is "photo"`)
	}
	note, err := report.ParseNote(getOrDefault(body.Note, ""))
	if err != nil {
		return nil, newParameterError("body.note", *body.Note, err.Error())
	}
	if _, err := h.Places.Get(ctx, body.PlaceID); err != nil {
		return nil, err
	}

	err = h.Reports.SubmitReport(ctx, report.Report{
		UserID: getSession(ctx).User.ID, PlaceID: body.PlaceID, Reason: reason, PhotoID: body.PhotoID, Note: note,
	})
	if err != nil {
		return nil, err
	}
	return apigen.SubmitReport204Response{}, nil
}
