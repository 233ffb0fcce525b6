from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import reverse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from calendars import operations
from calendars.models import CalendarFeed
from calendars.rendering import render_calendar
from calendars.serializers import CalendarFeedSerializer, CalendarQuerySerializer
from core.serializers import ErrorSerializer
from core.views import PublicView


def build_feed_response(request: Request, feed: CalendarFeed | None) -> Response:
    # The token is in the query, because Django logs the path of a failed request.
    url = feed and request.build_absolute_uri(reverse("calendar", query={"token": feed.token}))
    return Response(CalendarFeedSerializer({"url": url}).data)


class CalendarFeedView(APIView):
    @extend_schema(operation_id="getCalendarFeed", responses=CalendarFeedSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return build_feed_response(request, CalendarFeed.objects.filter(user=request.user).first())

    @extend_schema(
        operation_id="replaceCalendarFeed", request=None, responses=CalendarFeedSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Returns a new private address, and revokes the previous one."""
        return build_feed_response(request, operations.replace_feed(user=request.user))

    @extend_schema(operation_id="revokeCalendarFeed", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        operations.revoke_feed(user=request.user)
        return Response(status=204)


class CalendarView(PublicView):
    @extend_schema(
        operation_id="getCalendar",
        parameters=[CalendarQuerySerializer],
        responses={(200, "text/calendar"): str, 404: ErrorSerializer},
    )
    def get(self, request: Request) -> HttpResponse:
        """The published and cancelled services to which the token's user is assigned."""
        query = CalendarQuerySerializer.parse(request.query_params)
        feed = get_object_or_404(CalendarFeed.objects.select_related("user"), **query)
        return HttpResponse(
            render_calendar(feed.user),
            content_type="text/calendar; charset=utf-8",
            headers={"Cache-Control": "private"},
        )
