from django.urls import path

from calendars import views

urlpatterns = [
    path("me/calendar-feed", views.CalendarFeedView.as_view()),
    path("calendar.ics", views.CalendarView.as_view(), name="calendar"),
]
